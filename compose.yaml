# Not run: this file was written where no Docker engine was at hand. See docs/server.md.
# The server on PostgreSQL, behind Caddy, which gets and renews the TLS certificate.
# The values come from a file named .env beside this one.

name: credit-book

services:
  book:
    build: .
    restart: unless-stopped
    # Longer than the server's 10 seconds of draining.
    stop_grace_period: 20s
    environment:
      PUBLIC_URL: https://${DOMAIN:?the name that points at this machine}
      TRUST_PROXY: 'true'
      DATABASE_URL: postgres://book:${POSTGRES_PASSWORD:?make one with openssl rand -hex 24}@database/book
      SECRET_KEY: ${SECRET_KEY:?make one with openssl rand -hex 32}
      SMTP_URL: ${SMTP_URL:?the mail server for sign-in codes}
      MAIL_FROM: ${MAIL_FROM:?the sender of sign-in codes}
    volumes:
      - backups:/backups
    depends_on:
      database:
        condition: service_healthy
    healthcheck:
      test:
        - CMD
        - node
        - --eval
        - fetch('http://127.0.0.1:3000/health').then(reply => process.exit(+!reply.ok))

  database:
    image: postgres:17
    restart: unless-stopped
    environment:
      POSTGRES_USER: book
      POSTGRES_PASSWORD: ${POSTGRES_PASSWORD}
    volumes:
      - database:/var/lib/postgresql/data
    healthcheck:
      test: pg_isready --host=127.0.0.1 --username=book
      interval: 5s
      retries: 12

  proxy:
    image: caddy:2
    restart: unless-stopped
    command: caddy reverse-proxy --from ${DOMAIN} --to book:3000
    ports:
      - '80:80'
      - '443:443'
    volumes:
      - certificates:/data
    depends_on:
      - book

volumes:
  backups:
  certificates:
  database:
