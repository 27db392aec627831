FROM node:24-slim AS build
WORKDIR /app
ENV CI=1 HUSKY=0
COPY . .
RUN npm ci && npm run build
# Keeps only what the server needs at run time. None of its dependencies needs an install script.
RUN rm -rf node_modules apps/*/node_modules apps/api/src apps/api/test \
  && npm ci --omit=dev --ignore-scripts --workspace @toeboard/api

FROM node:24-slim
WORKDIR /app
ENV NODE_ENV=production HOST=0.0.0.0 PORT=3000 FILES_DIR=/data
COPY --from=build /app/node_modules node_modules
COPY --from=build /app/apps/api apps/api
COPY --from=build /app/apps/web/dist apps/web/dist
RUN mkdir /data && chown node /data
USER node
EXPOSE 3000
HEALTHCHECK CMD ["node", "-e", "fetch(`http://127.0.0.1:${process.env.PORT}/health/ready`).then(({ ok }) => process.exit(ok ? 0 : 1))"]
# The command of `npm start`, run directly so that it receives SIGTERM.
CMD ["node", "apps/api/dist/main.js"]
