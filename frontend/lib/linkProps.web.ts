/** A real anchor, which the browser follows by itself and lets people copy. Web pages get their own tab. */
export const linkProps = (url: string) => ({
  role: "link" as const,
  href: url,
  hrefAttrs: /^https?:/.test(url) ? { target: "_blank", rel: "noopener noreferrer" } : undefined,
  onPress: () => {},
});
