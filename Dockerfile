FROM node:22-bookworm-slim AS build
WORKDIR /source
COPY . .
RUN npm run build && npm pack --ignore-scripts --pack-destination /tmp

FROM node:22-bookworm-slim
RUN apt-get update \
  && apt-get install -y --no-install-recommends ffmpeg \
  && rm -rf /var/lib/apt/lists/*
RUN --mount=from=build,source=/tmp,target=/packed \
  npm install --global --ignore-scripts /packed/short-video-sharing-*.tgz \
  && npm cache clean --force \
  && install -d -o node -g node -m 700 /data

USER node
ENV DATA_DIR=/data
VOLUME /data
# The plain port never leaves the container's loopback. Set HOST=0.0.0.0 to publish this one.
EXPOSE 8443
HEALTHCHECK --start-period=60s CMD ["node", "-e", \
  "fetch(`http://127.0.0.1:${process.env.PORT || 8080}/ready`).then((r) => process.exit(r.ok ? 0 : 1))"]
ENTRYPOINT ["svs"]
CMD ["serve"]
