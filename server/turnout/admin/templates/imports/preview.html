{% extends "sqladmin/layout.html" %}
{% from "macros.html" import render_roster %}
{% from "imports/changes.html" import render_changes %}
{% block heading %}Preview: {{ name if kind == "roster" else page.title }}{% endblock %}
{% block description %}
{{ upload.file_name }} has no errors.
{% if kind == "roster" %}
It becomes version {{ plan.version }} at {{ depot.name }} from {{ plan.valid_from | format_date }}: a
{{ roster.week_count }}-week cycle whose weeks start on {{ roster.week_starts_on | title }}.
{% elif kind == "timetable" %}
{{ "Trains: {:,}. Trips: {:,}. Stop times: {:,}.".format(counts.train_count, counts.trip_count, counts.stop_time_count) }}
{% endif %}
{% endblock %}
{% block actions %}
<a class="btn" href="{{ url_for('admin:view-upload', kind=kind) }}">Choose another file</a>
<form method="post" action="{{ url_for('admin:view-publish', import_id=upload.id) }}" data-once>
  <button class="btn btn-primary">Publish</button>
</form>
{% endblock %}
{% block content %}
{% if kind == "roster" and plan.previous and
  (plan.previous.week_count, plan.previous.week_starts_on) != (roster.week_count, roster.week_starts_on) %}
<div class="notice notice-warning">
  The length of the cycle or its first weekday changes, so each worker will be asked which week they are on.
  {% if plan.valid_from > depot.get_current_date() %}
  <strong>Check the date:</strong> once this is published, no other version can take effect before
  {{ plan.valid_from | format_date }}.
  {% endif %}
</div>
{% endif %}
{% for version in (plan.replaced_versions if kind == "roster" else []) %}
<div class="notice notice-warning">
  This replaces version {{ version.version }}, which was to take effect on {{ version.valid_from | format_date }}.
</div>
{% endfor %}
{% if kind != "roster" or plan.previous %}{{ render_changes(kind, changes) }}{% endif %}
{% if kind == "roster" %}<div class="card section">{{ render_roster(roster) }}</div>{% endif %}
{% endblock %}
