{% extends "sqladmin/layout.html" %}
{% from "macros.html" import render_form %}
{% block heading %}Change password{% endblock %}
{% block description %}This signs you out in every browser.{% endblock %}
{% block content %}{{ render_form(form, "Change password", url_for("admin:index")) }}{% endblock %}
