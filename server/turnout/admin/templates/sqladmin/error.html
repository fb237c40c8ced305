{% extends "sqladmin/base.html" %}
{% block head %}{% include "head.html" %}{% endblock %}
{% block main %}
<div class="card centered-card">
  <img src="{{ url_for('admin:statics', path='logo.svg') }}" alt="" width="56" height="56">
  <h1>{{ "This page does not exist" if status_code == 404 else "This could not be done" }}</h1>
  <p class="text-secondary mb-0">{{ message }}</p>
  <a class="btn btn-primary" href="{{ url_for('admin:index') }}">Go to the overview</a>
</div>
{% endblock %}
