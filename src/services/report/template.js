import { LIGHT } from '../../constants/palettes.js';

const { text, muted, line, inset, tones } = LIGHT;

const STYLE = `
  @page { size: A4; margin: 13mm; }
  * { box-sizing: border-box; margin: 0; -webkit-print-color-adjust: exact; }
  body { font: 11px/1.3 -apple-system, Roboto, sans-serif; color: ${text}; overflow-wrap: anywhere; }
  header { display: flex; justify-content: space-between; align-items: flex-end; gap: 24px;
    padding-bottom: 8px; border-bottom: 2px solid ${tones.primary.ink}; }
  header > :last-child { flex: none; text-align: right; }
  h1 { font-size: 22px; }
  h2 { margin: 14px 0 5px; font-size: 13px; color: ${tones.primary.ink}; }
  h2 { break-after: avoid; }
  tr { break-inside: avoid; }
  tfoot { display: table-row-group; }
  table { width: 100%; border-collapse: collapse; table-layout: fixed; }
  th, td { padding: 1px 6px; text-align: left; }
  th, .quiet { color: ${muted}; }
  tbody tr:nth-child(odd) { background: ${inset}; }
  tfoot td { font-weight: 700; border-top: 1px solid ${line}; }
  ul { columns: 2; padding: 0; list-style: none; }
  li { padding: 1px 6px; break-inside: avoid; }
  .charts { display: flex; gap: 12px; margin-bottom: 6px; }
  figure { flex: 1; max-width: 260px; }
  svg { width: 100%; font-size: 9px; fill: ${muted}; }
  .band { fill: ${tones.primary.ink}; opacity: 0.07; }
  .curve { fill: none; stroke: ${muted}; stroke-width: 0.4; }
  .own { fill: none; stroke: ${tones.primary.ink}; stroke-width: 1.6; }
  circle { fill: ${tones.primary.ink}; }
  footer { margin-top: 14px; padding-top: 6px; border-top: 1px solid ${line}; }
`;

export const PARTIALS = {
  chart: `
    <figure>
      <figcaption><b>{{name}}</b> <span class="quiet">{{axes}}</span></figcaption>
      <svg viewBox="0 0 {{width}} {{height}}">
        {{#bands}}<path class="band" d="{{.}}" />{{/bands}}
        {{#curves}}
          <path class="curve" d="{{path}}" />
          <text x="{{end.x}}" y="{{end.y}}" dx="3" dy="3" font-size="7">P{{percentile}}</text>
        {{/curves}}
        {{#line}}<path class="own" d="{{.}}" />{{/line}}
        {{#points}}<circle cx="{{x}}" cy="{{y}}" r="2.2" />{{/points}}
        {{#ageTicks}}<text x="{{x}}" y="{{plot.bottom}}" dy="12" text-anchor="middle">{{label}}</text>{{/ageTicks}}
        {{#valueTicks}}<text x="{{plot.left}}" y="{{y}}" dx="-6" dy="3" text-anchor="end">{{label}}</text>{{/valueTicks}}
      </svg>
    </figure>`,

  table: `
    <table>
      <thead><tr>{{#head}}<th>{{.}}</th>{{/head}}</tr></thead>
      <tbody>{{#rows}}<tr>{{#.}}<td>{{.}}</td>{{/.}}</tr>{{/rows}}</tbody>
      <tfoot><tr>{{#foot}}<td>{{.}}</td>{{/foot}}</tr></tfoot>
    </table>`,
};

// Mustache escapes every value, so what parents typed stays text.
export const PAGE = `<!doctype html>
<html lang="{{locale}}">
  <head><meta charset="utf-8"><title>{{childName}}</title><style>${STYLE}</style></head>
  <body>
    <header>
      <div><h1>{{childName}}</h1><p>{{about}}</p></div>
      <div><b>{{period}}</b><p class="quiet">{{madeOn}}</p></div>
    </header>
    {{#sections}}
      <section>
        <h2>{{title}}</h2>
        {{#charts.length}}<div class="charts">{{#charts}}{{>chart}}{{/charts}}</div>{{/charts.length}}
        {{#table}}{{>table}}{{/table}}
        <ul>{{#items}}<li>{{.}}</li>{{/items}}</ul>
        <p class="quiet">{{remark}}</p>
      </section>
    {{/sections}}
    <footer class="quiet">{{footnote}}</footer>
  </body>
</html>`;
