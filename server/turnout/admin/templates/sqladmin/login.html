{% extends "sqladmin/base.html" %}
{% block head %}{% include "head.html" %}{% endblock %}
{% block main %}
<form class="card centered-card" action="{{ url_for('admin:login') }}" method="post">
  <img src="{{ url_for('admin:statics', path='logo.svg') }}" alt="" width="56" height="56">
  <div>
    <h1>Turnout back office</h1>
    <p class="text-secondary mb-0">Rosters, timetables, reference tables and activation codes.</p>
  </div>
  {% include "messages.html" %}
  <div>
    <label class="form-label" for="email">E-mail</label>
    <input class="form-control" id="email" name="email" type="email" autocomplete="username" required
      value="{{ request.session.get('sign_in_email', '') }}">
  </div>
  <div>
    <label class="form-label" for="password">Password</label>
    <input class="form-control" id="password" name="password" type="password" autocomplete="current-password" required>
  </div>
  <button class="btn btn-primary">Sign in</button>
</form>
{% endblock %}
