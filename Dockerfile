FROM node:22-bookworm-slim
ENV NODE_ENV=production HOST=0.0.0.0 PORT=8090
WORKDIR /app

COPY package.json package-lock.json .npmrc ./
COPY rules/package.json rules/
COPY backend/package.json backend/
RUN npm ci --omit=dev --workspace backend --workspace rules --cache .npm \
    && rm -r .npm node_modules/onnxruntime-node/bin/*/darwin node_modules/onnxruntime-node/bin/*/win32

COPY rules/src rules/src
COPY backend/src backend/src
COPY backend/*.js backend/

USER node
EXPOSE 8090
HEALTHCHECK --interval=10s --timeout=5s --start-period=60s \
    CMD ["node", "-e", "fetch(`http://127.0.0.1:${process.env.PORT}/health`).then(({ ok }) => process.exit(ok ? 0 : 1))"]
ENTRYPOINT ["./backend/novanta.js"]
CMD ["serve"]
