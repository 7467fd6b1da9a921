@font-face {
  font-family: Lato;
  src: url('/fonts/Lato-Regular.ttf');
  font-display: swap;
}
@font-face {
  font-family: Lato;
  font-weight: 700;
  src: url('/fonts/Lato-Bold.ttf');
  font-display: swap;
}
@font-face {
  font-family: Lato;
  font-weight: 900;
  src: url('/fonts/Lato-Black.ttf');
  font-display: swap;
}
@font-face {
  font-family: 'Noto Sans Arabic';
  src: url('/fonts/NotoSansArabic-Regular.ttf');
  font-display: swap;
}
@font-face {
  font-family: 'Noto Sans Arabic';
  font-weight: 700;
  src: url('/fonts/NotoSansArabic-Bold.ttf');
  font-display: swap;
}

:root {
  --primary: #f7941e;
  --primary-text: #a84b00;
  --primary-tint: #fff1e0;
  --text: #2b2b2b;
  --secondary-text: #666;
  --divider: #f0f0f0;
}

* {
  box-sizing: border-box;
  margin: 0;
  padding: 0;
}
body {
  border-top: 6px solid var(--primary);
  background: #f6f6f6;
  color: var(--text);
  font:
    15px/1.5 Lato,
    'Noto Sans Arabic',
    system-ui,
    sans-serif;
  overflow-wrap: anywhere;
}
main {
  max-width: 480px;
  margin: 0 auto;
  padding: 16px;
}
h1 {
  font-size: 22px;
  font-weight: 900;
  line-height: 1.3;
}
h2 {
  font-size: 16px;
}
section {
  margin-top: 12px;
  padding: 16px;
  border-radius: 12px;
  background: #fff;
}
dt {
  margin-top: 10px;
  color: var(--secondary-text);
  font-size: 13px;
}
dl:first-child dt:first-child {
  margin-top: 0;
}
dd {
  font-weight: 700;
}
ul {
  margin: 12px 0 8px;
  border-top: 1px solid var(--divider);
}
li {
  padding: 10px 0;
  border-bottom: 1px solid var(--divider);
}
footer {
  display: flex;
  justify-content: center;
  align-items: center;
  gap: 6px;
  padding: 24px 0 8px;
}
footer svg {
  width: 18px;
  fill: var(--primary);
}

.row {
  display: flex;
  justify-content: space-between;
  align-items: baseline;
  gap: 12px;
}
.row > :last-child {
  flex-shrink: 0;
}
header.row {
  align-items: center;
}
.logo {
  max-width: 170px;
  height: 48px;
  margin-bottom: 8px;
  object-fit: contain;
}
.language {
  padding-block: 11px;
  padding-inline-start: 12px;
  color: var(--primary-text);
  font-weight: 700;
  text-decoration: none;
}
.muted {
  color: var(--secondary-text);
  font-size: 13px;
}
.total {
  padding: 4px 0;
}
.strong {
  font-size: 16px;
  font-weight: 700;
}
.note {
  margin-top: 8px;
  padding-top: 12px;
  border-top: 1px solid var(--divider);
  white-space: pre-line;
}
.copyable {
  -webkit-user-select: all;
  user-select: all;
}

.summary {
  border-radius: 16px;
  background: var(--text);
  color: #fff;
}
.summary .muted {
  color: #d0d0d0;
}
.amount {
  font-size: 30px;
  font-weight: 900;
}

.button {
  display: flex;
  justify-content: center;
  align-items: center;
  width: 100%;
  min-height: 52px;
  margin-top: 16px;
  padding: 4px 12px;
  border: 0;
  border-radius: 12px;
  background: var(--primary);
  color: var(--text);
  font: inherit;
  font-size: 16px;
  font-weight: 700;
  text-align: center;
  text-decoration: none;
  cursor: pointer;
}
.button.secondary {
  margin-top: 12px;
  border: 1px solid #dadada;
  background: #fff;
}
.button:active,
.language:active {
  opacity: 0.7;
}

.badge {
  padding: 3px 8px;
  border-radius: 6px;
  background: #e9f1fc;
  color: #1d5bb8;
  font-size: 12px;
  font-weight: 700;
}
.badge.paid {
  background: #e6f5ee;
  color: #0e7549;
}
.badge.partially_paid {
  background: var(--primary-tint);
  color: var(--primary-text);
}
.badge.void {
  background: #efefef;
  color: #555;
}
.notice {
  background: #e9f1fc;
  color: #1d5bb8;
}
.badge.overdue,
.notice.danger {
  background: #fdecec;
  color: #c0262d;
}

.empty {
  padding: 40px 24px;
  text-align: center;
}
.empty p {
  margin-top: 4px;
  color: var(--secondary-text);
}
.empty svg {
  width: 64px;
  margin-bottom: 8px;
  padding: 16px;
  border-radius: 50%;
  background: var(--primary-tint);
  fill: none;
  stroke: var(--primary-text);
  stroke-width: 2;
  stroke-linecap: round;
}
