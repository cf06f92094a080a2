FROM node:22-trixie AS build
WORKDIR /source
COPY . .
RUN npm run build && npm pack --pack-destination /tmp
# The package's own files, with the locked versions of the server's dependencies only.
WORKDIR /app
RUN tar -xzf /tmp/rally-roadbook-*.tgz --strip-components=1 \
  && cp /source/package-lock.json . \
  && cp /source/frontend/package.json frontend/ \
  && npm pkg delete scripts \
  && npm ci --omit=dev --workspaces=false

FROM node:22-trixie-slim
# The routing engine needs libbsd0, and "rally-roadbook backup" needs pg_dump.
RUN apt-get update \
  && apt-get install -y --no-install-recommends libbsd0 postgresql-client-17 \
  && rm -rf /var/lib/apt/lists/*
COPY --from=build /app /app
RUN ln -s /app/backend/scripts/cli.js /usr/local/bin/rally-roadbook \
  && install -d -o node -g node /data
USER node
ENV HOST=0.0.0.0 PORT=8000 DATA_DIR=/data
VOLUME /data
EXPOSE 8000
HEALTHCHECK --start-period=60s \
  CMD ["node", "-e", "fetch(`http://127.0.0.1:${process.env.PORT}/health`).then(({ ok }) => process.exit(ok ? 0 : 1))"]
CMD ["rally-roadbook", "serve"]
