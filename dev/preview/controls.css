#controls {
  --card: light-dark(#ffffff, #17233b);
  --well: light-dark(#f6f4ef, #0c1424);
  --line: light-dark(#ddd9cf, #2c3a57);
  --muted: light-dark(#566178, #a5b0c6);

  display: flex;
  flex-direction: column;
  gap: 12px;
  box-sizing: border-box;
  width: 100%;
  padding: 16px;
  color: light-dark(#12203b, #f1f3f8);
  font:
    14px/1.4 IBMPlexSans-Regular,
    sans-serif;
  overflow-wrap: anywhere;

  @media (min-width: 600px) {
    width: 400px;
    max-height: calc(100dvh - 48px);
    padding: 0;
    overflow-y: auto;
  }

  h1,
  h2,
  p,
  pre {
    margin: 0;
    font: inherit;
  }
  h1 {
    font: 20px IBMPlexSans-Bold;
  }
  h2,
  strong {
    font-family: IBMPlexSans-SemiBold;
    font-weight: normal;
  }
  p {
    color: var(--muted);
  }

  section {
    display: flex;
    flex-direction: column;
    gap: 8px;
    padding: 12px 16px;
    border-radius: 16px;
    background: var(--card);
  }

  .row,
  label {
    display: flex;
    flex-wrap: wrap;
    align-items: center;
    gap: 8px;
  }
  .columns {
    display: grid;
    grid-template-columns: repeat(auto-fit, minmax(150px, 1fr));
    gap: 8px;
  }

  button,
  select,
  input[type='date'],
  pre {
    padding: 6px 10px;
    border: 1px solid var(--line);
    border-radius: 8px;
    background: var(--well);
    color: inherit;
    font: inherit;
    text-align: left;
  }

  input[type='checkbox'] {
    margin: 0;
    accent-color: #ffb627;
  }
  button:enabled,
  summary {
    cursor: pointer;
  }
  button:enabled:hover {
    border-color: var(--muted);
  }
  button:disabled {
    opacity: 0.5;
  }
  button strong {
    display: block;
  }
  summary {
    overflow: hidden;
    text-overflow: ellipsis;
    white-space: nowrap;
  }
  pre {
    margin-top: 8px;
    white-space: pre-wrap;
  }
}
