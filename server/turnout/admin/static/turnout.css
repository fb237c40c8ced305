/* The app's light theme, applied to SQLAdmin's Tabler stylesheet. */
:root {
  --accent: #007a74;
  --accent-subtle: #e0f5f3;
  --border: #e6e6ea;
  --text-secondary: #66666c;
  --danger-background: #fde9eb;
  --danger-text: #b42236;
  --warning-background: #fff2d6;
  --warning-text: #7a4b00;
  --success-background: #ddf4df;
  --success-text: #1e6130;

  --tblr-primary: var(--accent);
  --tblr-primary-rgb: 0, 122, 116;
  --tblr-primary-darken: #00635e;
  --tblr-link-color: var(--accent);
  --tblr-link-color-rgb: 0, 122, 116;
  --tblr-link-hover-color-rgb: 0, 99, 94;
  --tblr-danger: #cc2b3f;
  --tblr-danger-rgb: 180, 34, 54;
  --tblr-secondary: var(--text-secondary);
  --tblr-secondary-rgb: 102, 102, 108;
  --tblr-body-bg: #f5f5f7;
  --tblr-body-color: #17171a;
  --tblr-border-radius: 10px;
}

body { font-variant-numeric: tabular-nums; }
h1 { margin: 0 0 4px; font-size: 24px; font-weight: 700; overflow-wrap: anywhere; }
h2 { margin: 0; font-size: 17px; font-weight: 600; }
.btn, .form-control, .form-select { min-height: 40px; box-shadow: none; }
.form-check-input { border-color: var(--text-secondary); border-radius: 4px; }
.form-hint { margin-top: 4px; color: var(--text-secondary); }
.field-error { margin-top: 4px; color: var(--danger-text); }

.shell { display: flex; min-height: 100vh; }
.content { display: flex; flex: 1; flex-direction: column; gap: 16px; min-width: 0; max-width: 1240px; padding: 32px; }
.content-header { display: flex; flex-wrap: wrap; align-items: center; justify-content: space-between; gap: 16px; }

.sidebar {
  position: sticky;
  top: 0;
  display: flex;
  flex: 0 0 248px;
  flex-direction: column;
  gap: 2px;
  height: 100vh;
  padding: 20px 12px;
  overflow-y: auto;
  border-right: 1px solid var(--border);
  background: #fff;
}
.sidebar a { display: flex; align-items: center; gap: 12px; padding: 10px 12px; border-radius: 10px; color: inherit; }
.sidebar a:hover { background: var(--tblr-body-bg); text-decoration: none; }
.sidebar a[aria-current] { background: var(--accent-subtle); color: var(--accent); font-weight: 600; }
.sidebar i { color: var(--accent); font-size: 20px; }
.sidebar .brand { margin-bottom: 12px; font-size: 20px; font-weight: 700; }
.signed-in-as { margin-top: auto; padding: 16px 12px 4px; color: var(--text-secondary); overflow-wrap: anywhere; }

.card { overflow: hidden; border: 0; border-radius: 14px; box-shadow: none; }
.card.table-responsive { overflow-x: auto; }
.card-grid { display: grid; grid-template-columns: repeat(auto-fit, minmax(min(400px, 100%), 1fr)); gap: 16px; }
.card-grid-narrow { grid-template-columns: repeat(auto-fit, minmax(200px, 1fr)); }
.section { gap: 12px; padding: 20px; }
.section p { margin: 0; color: var(--text-secondary); }
details.section { display: block; }
.form-card { gap: 20px; max-width: 640px; padding: 24px; }
.centered-card { gap: 20px; width: min(420px, 100% - 32px); margin: 12vh auto 0; padding: 32px; }
.figure { font-size: 32px; font-weight: 700; line-height: 1.1; }
.secret-code { font-family: var(--tblr-font-monospace); font-size: 17px; font-weight: 600; }
.empty { gap: 8px; padding: 56px 16px; }
.empty-symbol { padding: 16px; border-radius: 50%; background: var(--accent-subtle); color: var(--accent); font-size: 32px; }

.table thead th { background: none; color: var(--text-secondary); font-size: 13px; letter-spacing: 0; text-transform: none; }
.list-toolbar { display: flex; align-items: center; gap: 8px; padding: 16px 20px; }
.list-toolbar .form-control { max-width: 320px; }
.list-cell { white-space: pre-line; }
.list-cell:first-child { font-weight: 600; }
.row-actions { text-align: right; white-space: nowrap; }
.row-actions a, .row-actions button { display: inline-block; padding: 6px 8px; border: 0; background: none; font-weight: 500; }

.notice { padding: 12px 16px; border-radius: 12px; overflow-wrap: anywhere; }
.notice a { color: inherit; text-decoration: underline; }
.change { padding: 2px 10px; border-radius: 999px; font-weight: 600; }
.notice-success, .change-added { background: var(--success-background); color: var(--success-text); }
.notice-warning, .change-changed { background: var(--warning-background); color: var(--warning-text); }
.notice-danger, .change-removed { background: var(--danger-background); color: var(--danger-text); }

.roster { min-width: 760px; margin: 0; table-layout: fixed; text-align: center; }
.roster th:first-child { width: 56px; }
.roster.table th, .roster.table td { padding: 3px; border: 0; vertical-align: middle; }
.rotation { display: grid; place-content: center; min-height: 48px; border-radius: 7px; font-size: 13px; }
.rotation-early { background: #ffcf4d; color: #3d2a00; }
.rotation-day { background: #5fdccf; color: #00332f; }
.rotation-late { background: #1a73c9; color: #fff; }
.rotation-night { background: #4a3fb0; color: #fff; }
.rotation-rest { background: #f3f3f5; color: var(--text-secondary); }
.rotation-spare { border: 1.5px solid var(--text-secondary); }

@media (max-width: 800px) {
  .shell { flex-direction: column; }
  .sidebar { position: static; flex: none; flex-direction: row; height: auto; padding: 8px; white-space: nowrap; }
  .sidebar .brand { margin: 0; }
  .signed-in-as { display: none; }
  .content { padding: 16px; }
}
