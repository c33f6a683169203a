import { DEFAULT_THEME_ID } from '@/domain/themeOptions';
import { createTheme } from '@/theme/theme';

import { html } from './html';

// The report is printed on white paper, whatever the user's theme.
const { colors, status } = createTheme(DEFAULT_THEME_ID, 'light');

export const REPORT_STYLES = html`<style>
  @page {
    margin: 16mm;
  }
  body {
    margin: 0;
    color: ${colors.text};
    font:
      10.5pt/1.4 -apple-system,
      Roboto,
      Helvetica,
      Arial,
      sans-serif;
    overflow-wrap: anywhere;
  }
  h1 {
    margin: 2pt 0;
    font-size: 22pt;
    line-height: 1.2;
  }
  h2 {
    margin: 20pt 0 8pt;
    font-size: 14pt;
    break-after: avoid;
  }
  h3 {
    margin: 0;
    font-size: 11.5pt;
  }
  p {
    margin: 2pt 0;
  }
  header {
    padding-bottom: 10pt;
    border-bottom: 2pt solid ${colors.primary};
  }
  .brand {
    color: ${colors.primary};
    font-weight: bold;
  }
  .secondary,
  footer,
  thead th {
    color: ${colors.textSecondary};
  }
  .reaction {
    margin: 0 0 12pt;
    padding-left: 10pt;
    border-left: 3pt solid ${status.reaction.fill};
    break-inside: avoid;
  }
  .verbatim {
    white-space: pre-wrap;
  }
  .flagged {
    color: ${status.reaction.text};
    font-weight: bold;
  }
  table {
    width: 100%;
    border-collapse: collapse;
  }
  tr {
    break-inside: avoid;
  }
  th,
  td {
    padding: 4pt 10pt 4pt 0;
    border-bottom: 0.75pt solid ${colors.border};
    text-align: left;
    white-space: nowrap;
  }
  th:first-child {
    white-space: normal;
  }
  thead th {
    font-size: 9pt;
  }
  .number {
    text-align: right;
  }
  footer {
    margin-top: 20pt;
    font-size: 9pt;
    break-inside: avoid;
  }
</style>`;
