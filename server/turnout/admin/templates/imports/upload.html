{% extends "sqladmin/layout.html" %}
{% from "macros.html" import render_form %}
{% block heading %}Import {{ page.title | lower }}{% endblock %}
{% block description %}
{{ "The file replaces everything that is published now." if kind != "roster" }}
You see the changes before anything is published.
{% endblock %}
{% block actions %}
{% for name, label in page.example_labels.items() %}
<a class="btn" href="{{ url_for('admin:view-example', name=name) }}">
  <i class="ti ti-download me-2" aria-hidden="true"></i>{{ label }}
</a>
{% endfor %}
{% endblock %}
{% block content %}
{% include "depot_notice.html" %}
{% if issues %}
<div class="notice notice-danger" role="alert">
  <strong>Nothing was imported.</strong> Correct the following, then choose the file again.
  <ul class="mb-0 mt-2">{% for issue in issues %}<li>{{ issue }}</li>{% endfor %}</ul>
</div>
{% endif %}
{{ render_form(form, "Preview", url_for("admin:index"), url_for("admin:view-upload", kind=kind)) }}
{% endblock %}
