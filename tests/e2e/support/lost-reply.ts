/** The next request to this path is carried out, but the app hears only of a failure. */
export const loseNextReply = (page, path) =>
  page.route(
    (url) => url.pathname === path && url.search === "",
    (route) => route.fetch().then(() => route.abort()),
    { times: 1 },
  );
