import { COLORS } from '../constants/colors';
import { html } from './html';

// Widths are relative, because iOS and Android scale a printed page differently.
export const BILLING_STYLES = html`<style>
  h2 {
    break-after: avoid;
  }
  table {
    width: 100%;
    border-collapse: collapse;
  }
  tr,
  .last-rows,
  .agreement {
    break-inside: avoid;
  }
  th,
  td {
    text-align: left;
    vertical-align: baseline;
  }
  .number {
    text-align: right;
    font-variant-numeric: tabular-nums;
  }
  th,
  .number,
  .kind {
    white-space: nowrap;
  }

  .banner {
    display: flex;
    align-items: center;
    gap: 12pt;
    margin-bottom: 16pt;
    padding: 6pt 12pt;
    border: 2pt solid ${COLORS.primaryDark};
    border-radius: 6pt;
  }
  .banner strong {
    flex: none;
    font-size: 19pt;
    color: ${COLORS.primaryDark};
  }
  .watermark {
    position: fixed;
    top: 36%;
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

  .parties {
    display: flex;
    flex-wrap: wrap;
    gap: 12pt;
    margin-bottom: 16pt;
  }
  .parties > * {
    flex: 1;
  }
  .parties > .full-width {
    flex-basis: 100%;
  }

  .lines th {
    padding: 5.5pt 7.5pt;
    background: ${COLORS.slate};
    color: ${COLORS.white};
    font-size: 9pt;
  }
  .lines th:first-child {
    width: 44%;
  }
  .line td {
    padding: 5pt 7.5pt;
    border-bottom: 1px solid ${COLORS.border};
  }
  .declined bdi,
  .declined .number {
    text-decoration: line-through;
    color: ${COLORS.secondaryText};
  }

  /* With no width of its own, the cell does not widen the columns above it. */
  .closing {
    max-width: 0;
    padding: 0;
  }
  .summary {
    padding: 14pt 7.5pt 0 0;
    display: flex;
    align-items: flex-start;
    gap: 24pt;
  }
  .remarks {
    flex: 1 0 28%;
  }
  .remarks > * {
    margin: 3pt 0 12pt;
  }
  .stamp {
    display: inline-block;
    padding: 3pt 12pt;
    border: 2pt solid;
    border-radius: 6pt;
    font-size: 14pt;
    color: ${COLORS.slate};
  }
  .amounts {
    width: auto;
    min-width: 46%;
  }
  .amounts td {
    padding: 2.5pt 0;
  }
  .amounts .number {
    padding-left: 18pt;
  }
  .amounts .strong,
  .amounts .total {
    font-weight: bold;
  }
  .amounts .total td {
    padding: 5pt 0;
    border-top: 1.5pt solid;
    font-size: 12pt;
    vertical-align: middle;
  }
  .amounts .total .number {
    padding-left: 18pt;
    font-size: 16pt;
  }

  .terms {
    margin-top: 12pt;
  }
  .signature {
    display: flex;
    gap: 24pt;
    padding-top: 44pt;
  }
  .signature > * {
    flex: 3;
    padding-top: 3pt;
    border-top: 1px solid;
  }
  .signature > :first-child {
    flex: 7;
  }
</style>`;
