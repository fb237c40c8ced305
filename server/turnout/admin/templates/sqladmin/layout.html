{% extends "sqladmin/base.html" %}
{% block head %}{% include "head.html" %}{% endblock %}
{% block body %}
<div class="shell">
  <nav class="sidebar" aria-label="Back office">
    <a class="brand" href="{{ url_for('admin:index') }}">
      <img src="{{ url_for('admin:statics', path='logo.svg') }}" alt="" width="32" height="32"> Turnout
    </a>
    <a href="{{ url_for('admin:index') }}" {% if overview is defined %}aria-current="page"{% endif %}>
      <i class="ti ti-home" aria-hidden="true"></i> Overview
    </a>
    {% set current_identity = model_view.identity if model_view is defined else page.list_identity if page is defined %}
    {% for view in admin.views if view.is_model %}
    <a href="{{ url_for('admin:list', identity=view.identity) }}"
      {% if view.identity == current_identity %}aria-current="page"{% endif %}>
      <i class="{{ view.icon }}" aria-hidden="true"></i> {{ view.name_plural }}
    </a>
    {% endfor %}
    <div class="signed-in-as">{{ request.state.administrator.email }}</div>
    <a href="{{ url_for('admin:view-administrator-change_password') }}">
      <i class="ti ti-lock" aria-hidden="true"></i> Change password
    </a>
    <a href="{{ url_for('admin:logout') }}"><i class="ti ti-logout" aria-hidden="true"></i> Sign out</a>
  </nav>
  <main class="content">
    <header class="content-header">
      <div>
        <h1>{% block heading %}{% endblock %}</h1>
        <p class="text-secondary mb-0">{% block description %}{% endblock %}</p>
      </div>
      <div class="btn-list">{% block actions %}{% endblock %}</div>
    </header>
    {% include "messages.html" %}
    {% block content %}{% endblock %}
  </main>
</div>
{% endblock %}
