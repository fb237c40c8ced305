{% extends "sqladmin/layout.html" %}
{% macro render_step(number, title, count, text, identity, action_url, action_label) %}
<section class="card section">
  <h2>{{ number }}. {{ title }}</h2>
  <a class="figure" href="{{ url_for('admin:list', identity=identity) }}" aria-label="{{ title }}: {{ count }}">
    {{ "{:,}".format(count) }}
  </a>
  <p>{{ text }}</p>
  <div class="mt-auto"><a class="btn {{ 'btn-primary' if not count }}" href="{{ action_url }}">{{ action_label }}</a></div>
</section>
{% endmacro %}
{% block heading %}Overview{% endblock %}
{% block description %}What you publish here reaches workers' phones when they next connect.{% endblock %}
{% block content %}
<div class="card-grid card-grid-narrow">
  {{ render_step(1, "Depots", overview.depot_count, "Every worker and schedule belongs to a depot.",
    "depot", url_for("admin:create", identity="depot"), "Add depot") }}
  {{ render_step(2, "Schedules", overview.schedule_count, "Workers choose from the rosters that you import.",
    "schedule", url_for("admin:view-upload", kind="roster"), "Import a roster") }}
  {{ render_step(3, "Workers", overview.worker_count, "A worker joins with an activation code.",
    "user", url_for("admin:view-activation-code-issue_codes"), "Issue codes") }}
</div>
<div class="card table-responsive" tabindex="0" role="region" aria-label="Offline reference">
  <table class="table table-vcenter card-table">
    <thead>
      <tr><th>Offline reference</th><th>Size</th><th>Updated</th><th><span class="visually-hidden">Actions</span></th></tr>
    </thead>
    <tbody>
      {% for kind, status in overview.content_by_import_kind.items() %}
      <tr>
        <td class="fw-semibold">{{ import_pages[kind].title }}</td>
        <td>{{ "{:,}".format(status.row_count) }} {{ "train" if kind == "timetable" else "row" }}{{ "s" if status.row_count != 1 }}</td>
        <td>{{ status.updated_at | format_timestamp if status.updated_at else "Never" }}</td>
        <td class="row-actions">
          <a href="{{ url_for('admin:view-upload', kind=kind) }}" aria-label="Import {{ import_pages[kind].title | lower }}">Import</a>
        </td>
      </tr>
      {% endfor %}
    </tbody>
  </table>
</div>
{% endblock %}
