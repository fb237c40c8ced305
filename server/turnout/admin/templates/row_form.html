{% extends "sqladmin/layout.html" %}
{% from "macros.html" import render_form %}
{% block heading %}{{ "Edit" if obj is defined else "Add" }} {{ model_view.name | lower }}{% endblock %}
{% block description %}{{ model_view.description }}{% endblock %}
{% block content %}
{% if error %}<div class="notice notice-danger" role="alert">{{ error }}</div>{% endif %}
{{ render_form(form, "Save", url_for("admin:list", identity=model_view.identity)) }}
{% endblock %}
