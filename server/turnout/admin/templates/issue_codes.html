{% extends "sqladmin/layout.html" %}
{% from "macros.html" import render_form %}
{% block heading %}Issue activation codes{% endblock %}
{% block description %}A worker who activates with a code joins its depot.{% endblock %}
{% block content %}
{% include "depot_notice.html" %}
{{ render_form(form, "Issue codes", url_for("admin:list", identity=model_view.identity)) }}
{% endblock %}
