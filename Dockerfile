# Not run: this file was written where no Docker engine was at hand. Its two npm steps
# are the ones that `npm run test:package` runs. See docs/server.md.

FROM node:24-bookworm AS build
WORKDIR /source
COPY . .
# Street data in map-sources/ (`npm run map:streets`) goes into the map.
ARG MAP_COUNTRIES
RUN npm pack && npm install --prefix /opt/credit-book /source/credit-book-*.tgz

FROM node:24-bookworm-slim
COPY --from=build /opt/credit-book/node_modules /opt/credit-book/node_modules
ENV PATH=/opt/credit-book/node_modules/.bin:$PATH \
    NODE_ENV=production \
    HOST=0.0.0.0 \
    DATA_DIR=/data
RUN install -d -o node -g node -m 700 /data /backups
USER node
VOLUME /data
EXPOSE 3000
# The server refuses to start until it is given SMTP, and TLS or a trusted proxy.
ENTRYPOINT ["credit-book"]
CMD ["serve"]
