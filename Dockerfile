FROM node:22-bookworm-slim AS build
WORKDIR /source
COPY . .
# Built into the web app. Left out, crash reports stay off.
ARG SENTRY_DSN
RUN npm run build
# Keeps only the server's libraries, at the versions of the lock.
RUN npm pkg delete workspaces devDependencies && npm prune --omit=dev --ignore-scripts

FROM node:22-bookworm-slim
WORKDIR /app
COPY --from=build /source/package.json ./
COPY --from=build /source/node_modules node_modules
COPY --from=build /source/dist dist
RUN ln -s /app/dist/server/main.js /usr/local/bin/gas-delivery
ENV NODE_ENV=production HOST=0.0.0.0 PORT=3000 SERVER_URL=http://127.0.0.1:3000
USER node
EXPOSE 3000
HEALTHCHECK CMD ["node", "-e", "fetch(process.env.SERVER_URL + '/health').then((r) => process.exit(r.ok ? 0 : 1))"]
CMD ["gas-delivery", "serve"]
