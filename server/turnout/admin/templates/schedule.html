{% extends "sqladmin/layout.html" %}
{% from "macros.html" import render_roster %}
{% block heading %}{{ model.name }}{% endblock %}
{% block description %}{{ model.depot.name }} depot. A published version never changes.{% endblock %}
{% block actions %}
<a class="btn btn-primary"
  href="{{ url_for('admin:view-upload', kind='roster').include_query_params(depot_id=model.depot_id, name=model.name) }}">
  Import a new version
</a>
{% endblock %}
{% block content %}
{% for version in model.versions | reverse %}
<details class="card section" {{ "open" if loop.first }}>
  <summary>
    <strong>Version {{ version.version }}</strong> · from {{ version.valid_from | format_date }} ·
    {{ version.week_count }}-week cycle {{ "· replaced by a later version" if version | is_replaced(model.versions) }}
  </summary>
  {{ render_roster(version | to_roster) }}
</details>
{% endfor %}
{% endblock %}
