/** @jsxImportSource preact */
import { createHash } from 'node:crypto';
import type { FastifyReply } from 'fastify';
import type { ComponentChildren, VNode } from 'preact';
import { render } from 'preact-render-to-string';
import { STYLES } from '../styles';

/** Stricter than the app's: these pages run no script at all. */
const CONTENT_POLICY = [
  "default-src 'none'",
  `style-src 'sha256-${createHash('sha256').update(STYLES).digest('base64')}'`,
  "img-src 'self'",
  "form-action 'self'",
  "base-uri 'none'",
  "frame-ancestors 'none'",
].join('; ');

export const sendPage = (reply: FastifyReply, page: VNode): FastifyReply =>
  reply
    .type('text/html; charset=utf-8')
    .headers({ 'cache-control': 'no-store', 'content-security-policy': CONTENT_POLICY })
    .send(`<!doctype html>${render(page)}`);

type Props = {
  title: string;
  home: string;
  bar?: ComponentChildren;
  width?: 'narrow' | 'prose';
  children: ComponentChildren;
};

export const Document = ({ title, home, bar, width, children }: Props) => (
  <html lang="en">
    <head>
      <meta charSet="utf-8" />
      <meta name="viewport" content="width=device-width, initial-scale=1" />
      <title>{`${title} · Hereabouts`}</title>
      <link rel="icon" href="/app/favicon.ico" />
      <style dangerouslySetInnerHTML={{ __html: STYLES }} />
    </head>
    <body>
      <header className="bar">
        <div>
          <a className="wordmark" href={home}>
            Here<span>abouts</span>
          </a>
          {bar}
        </div>
      </header>
      <main className={width}>{children}</main>
    </body>
  </html>
);
