import { COLORS } from '../constants/colors';
import { html } from './html';

// Block widths are relative, because iOS and Android scale a printed page differently.
export const STYLES = html`<style>
  * {
    box-sizing: border-box;
    margin: 0;
    padding: 0;
    -webkit-print-color-adjust: exact;
    print-color-adjust: exact;
  }
  body {
    font:
      10pt/1.35 Roboto,
      -apple-system,
      'Helvetica Neue',
      Arial,
      sans-serif;
    color: ${COLORS.text};
    overflow-wrap: anywhere;
    -webkit-text-size-adjust: none;
  }
  bdi {
    white-space: pre-line;
  }
  h1 {
    font-size: 16pt;
    line-height: 1.25;
  }
  h2 {
    font-size: 9pt;
    color: ${COLORS.secondaryText};
    text-transform: uppercase;
    letter-spacing: 0.3pt;
  }
  .secondary {
    font-size: 9pt;
    color: ${COLORS.secondaryText};
  }
  .number {
    flex: none;
    text-align: right;
  }
  .unbroken {
    break-inside: avoid;
  }

  header {
    display: flex;
    gap: 12pt;
    padding-bottom: 11pt;
    margin-bottom: 12pt;
    border-bottom: 2pt solid ${COLORS.primary};
  }
  .logo {
    flex: none;
    align-self: flex-start;
    max-width: 110pt;
    max-height: 46pt;
  }
  .initials {
    flex: none;
    width: 46pt;
    height: 46pt;
    border-radius: 9pt;
    background: ${COLORS.slate};
    color: ${COLORS.white};
    font-size: 16pt;
    font-weight: bold;
    line-height: 46pt;
    text-align: center;
  }
  .shop {
    flex: 1;
  }
  .identity {
    max-width: 48%;
    text-align: right;
  }
  .title {
    font-size: 16pt;
    font-weight: bold;
    line-height: 1.3;
    color: ${COLORS.primary};
  }

  .banner {
    display: flex;
    align-items: center;
    gap: 12pt;
    margin-bottom: 12pt;
    padding: 5pt 12pt;
    border: 2pt solid ${COLORS.primaryDark};
    border-radius: 6pt;
  }
  .banner strong {
    flex: none;
    font-size: 16pt;
    color: ${COLORS.primaryDark};
  }
  .watermark {
    position: fixed;
    top: 250pt;
    left: 15%;
    width: 70%;
    transform: rotate(-24deg);
    font-size: 130pt;
    font-weight: bold;
    line-height: 1;
    text-align: center;
    white-space: nowrap;
    color: ${COLORS.primaryDark};
    opacity: 0.13;
  }

  .thirds {
    display: grid;
    grid-template-columns: repeat(3, minmax(0, 1fr));
    gap: 9pt;
    padding-bottom: 12pt;
  }
  .full-width {
    padding-bottom: 12pt;
  }
  figure img {
    display: block;
    max-width: 100%;
    max-height: 100pt;
    margin: 2pt 0;
    border-radius: 6pt;
  }

  table {
    width: 100%;
    table-layout: fixed;
    border-spacing: 0;
  }
  /* Takes no space, but starts a new page when the header and a first row would not fit. */
  .header-clearance {
    height: 96pt;
    margin-bottom: -96pt;
  }
  .table + * {
    margin-top: 14pt;
  }
  .row,
  .empty-row,
  .group-heading {
    column-gap: 14pt;
    padding: 4pt 7.5pt;
    border-bottom: 1px solid ${COLORS.border};
  }
  .row {
    display: grid;
    grid-template-columns: var(--columns);
  }
  thead .row {
    border: 0;
    background: ${COLORS.slate};
    color: ${COLORS.white};
    font-size: 9pt;
    font-weight: bold;
    line-height: 14pt;
  }
  .group-heading {
    display: flex;
    justify-content: space-between;
    background: ${COLORS.page};
  }
  .declined bdi,
  .declined .number {
    text-decoration: line-through;
    color: ${COLORS.secondaryText};
  }
  .indented {
    padding-left: 12pt;
  }
  .bottom-aligned {
    align-items: end;
  }
  .strong,
  .total {
    font-weight: bold;
  }

  .summary {
    display: flex;
    align-items: flex-start;
    gap: 28pt;
    padding: 10pt 7.5pt 0 0;
  }
  .remarks {
    flex: 1 0 30%;
  }
  .remarks > * {
    margin-top: 8pt;
  }
  .remarks > :first-child {
    margin-top: 3pt;
  }
  .amounts {
    min-width: 44%;
  }
  .amounts > * {
    display: flex;
    justify-content: space-between;
    align-items: baseline;
    gap: 18pt;
    padding: 1.5pt 0;
  }
  .amounts > .total {
    margin-top: 2pt;
    padding-top: 5pt;
    border-top: 1.5pt solid;
    font-size: 12pt;
  }
  .amounts > .total:first-child {
    margin: 0;
    padding-top: 0;
    border: 0;
  }
  .total .number {
    font-size: 16pt;
  }
  .stamp {
    display: inline-block;
    padding: 2pt 10pt;
    border: 2pt solid;
    border-radius: 6pt;
    font-size: 12pt;
    color: ${COLORS.slate};
  }
  .warning {
    color: ${COLORS.primaryDark};
  }

  .answer {
    margin-top: 12pt;
    padding: 0 0 9pt 9pt;
    border: 1px solid ${COLORS.outline};
    border-radius: 6pt;
  }
  .signature {
    display: grid;
    grid-template: 36pt auto / 7fr 3fr;
    column-gap: 24pt;
    align-items: end;
    padding-right: 7.5pt;
  }
  .signature svg {
    display: block;
    width: 108pt;
    height: 36pt;
    overflow: visible;
    fill: none;
    stroke: currentColor;
    stroke-width: 2.5;
    stroke-linecap: round;
    stroke-linejoin: round;
  }
  .signature .secondary {
    padding-top: 3pt;
    border-top: 1px solid;
  }

  .tile {
    align-self: start;
    padding: 8pt 10pt;
    border-radius: 6pt;
    background: ${COLORS.page};
  }
  .tile b {
    font-size: 16pt;
  }
</style>`;
