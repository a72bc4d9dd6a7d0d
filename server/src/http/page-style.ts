/** The style sheet of every web page, in the app's colours. */
export const PAGE_STYLE = `
  :root {
    color-scheme: light dark;
    --background: #f7f5f0; --surface: #fff; --line: #e6e2d8; --ink: #17211c; --muted: #5b675f;
    --body: #b93c1a; --mind: #5b4bd6; --money: #0a744e;
  }
  @media (prefers-color-scheme: dark) {
    :root {
      --background: #101512; --surface: #1a211d; --line: #2a332e; --ink: #f2f4f1; --muted: #a3aea7;
      --body: #ff8a65; --mind: #b0a6ff; --money: #4fd6a0;
    }
  }
  * { box-sizing: border-box; }
  body {
    max-width: 34rem; margin: 0 auto; padding: 8px 16px 32px; overflow-wrap: anywhere;
    background: var(--background); color: var(--ink); font: 1rem/1.5 system-ui, sans-serif;
  }
  header { display: flex; align-items: center; gap: 8px; font-size: 1.25rem; font-weight: 800; }
  header a { margin-left: auto; padding: 12px 0 12px 12px; font-size: 0.94rem; font-weight: 600; }
  h1 { margin: 24px 0 8px; font-size: 1.75rem; line-height: 1.25; letter-spacing: -0.02em; }
  h2 { margin: 24px 0 4px; font-size: 1.06rem; }
  p { margin: 0 0 12px; }
  a { color: inherit; }
  .muted { color: var(--muted); }
  .card { margin: 16px 0; padding: 16px; border: 1px solid var(--line); border-radius: 20px; background: var(--surface); }
  .error { border-color: var(--body); color: var(--body); font-weight: 600; }
  label { display: block; margin-bottom: 12px; font-weight: 600; }
  input {
    width: 100%; margin-top: 4px; padding: 12px; border: 1px solid var(--muted); border-radius: 12px;
    background: none; color: inherit; font: inherit; font-weight: 400;
  }
  .checkbox { display: flex; align-items: center; gap: 12px; min-height: 44px; font-weight: 400; }
  .checkbox input { flex: none; width: 24px; height: 24px; margin: 0; accent-color: var(--ink); }
  nav a { display: block; padding: 10px 0; font-weight: 600; }
  .centered { text-align: center; }
  .code { display: block; font-size: 2rem; font-weight: 800; letter-spacing: 0.12em; -webkit-user-select: all; user-select: all; }
  .button {
    display: block; width: 100%; margin-top: 8px; padding: 14px 20px; border: 1px solid var(--ink); border-radius: 16px;
    background: var(--ink); color: var(--background); font: inherit; font-weight: 700;
    text-align: center; text-decoration: none; cursor: pointer;
  }
  .button.secondary { border-color: var(--line); background: var(--surface); color: var(--ink); }
  .button:active { opacity: 0.65; }
`;
