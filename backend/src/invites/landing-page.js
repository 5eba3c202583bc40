import { readFileSync } from "node:fs";
import { html, raw } from "hono/html";

const STYLES = readFileSync(
  new URL("./landing-page.css", import.meta.url),
  "utf8",
);
const LOGO = readFileSync(new URL("./logo.svg", import.meta.url), "utf8");

function renderPage({ title, nonce, content }) {
  return html`<!doctype html>
    <html lang="en-AU">
      <head>
        <meta charset="utf-8" />
        <meta name="viewport" content="width=device-width, initial-scale=1" />
        <meta name="robots" content="noindex" />
        <title>${title} · Flankline</title>
        <style nonce="${nonce}">
          ${raw(STYLES)}
        </style>
      </head>
      <body>
        <header>${raw(LOGO)} Flankline</header>
        <main>
          <h1>${title}</h1>
          ${content}
        </main>
        <footer>Not affiliated with any fire agency.</footer>
      </body>
    </html>`;
}

/** The page behind a valid invite link. `html` escapes every value. */
export function renderInvitePage({
  mapName,
  ownerName,
  code,
  hasDashboard,
  nonce,
}) {
  const dashboardLink = html`<a class="outline" href="/dashboard/join/${code}"
    >Open in this browser</a
  >`;

  const content = html`
    <p>A shared map from ${ownerName}. You will join as a Viewer.</p>
    <dl>
      <dt>Invite code</dt>
      <dd>${code.slice(0, 4)} ${code.slice(4)}</dd>
    </dl>
    <a href="flankline://join?code=${code}">Open in Flankline</a>
    ${hasDashboard ? dashboardLink : ""}
    <p>No app yet? Install Flankline, open Maps and choose Join by code.</p>
  `;
  return renderPage({ title: `Join ${mapName}`, nonce, content });
}

/** The page behind an unknown, rotated or expired invite link. */
export function renderInvalidInvitePage({ nonce }) {
  const content = html`<p>
    It has expired or was replaced. Ask the map's Owner for a new link or code.
  </p>`;
  return renderPage({ title: "Invite no longer valid", nonce, content });
}
