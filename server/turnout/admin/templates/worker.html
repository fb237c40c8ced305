{% extends "sqladmin/layout.html" %}
{% from "macros.html" import render_field %}
{% macro render_action(name, label, button_class="btn") %}
<form method="post" action="{{ url_for('admin:view-user-' ~ name, worker_id=worker.id) }}" data-once>
  <button class="{{ button_class }}">{{ label }}</button>
</form>
{% endmacro %}
{% block heading %}{{ worker.name }}{% endblock %}
{% block description %}{{ worker.email }} · {{ depot.name }} · activated {{ worker.created_at | format_date }}{% endblock %}
{% block content %}
{% if not worker.is_active %}<div class="notice notice-warning">This account is deactivated and cannot sign in.</div>{% endif %}
<div class="card-grid">
  <form class="card section" method="post" action="{{ url_for('admin:view-user-move_account', worker_id=worker.id) }}">
    <h2>Move to another depot</h2>
    <p>The depot sets the worker's time zone, currency and colleagues.</p>
    {{ render_field(form.depot_id) }}
    <div><button class="btn">Save depot</button></div>
  </form>
  <section class="card section">
    <h2>Signed-in phones</h2>
    {% for phone in phones %}
    <p>{{ phone.device_name or "Unnamed phone" }} · last seen {{ phone.renewed_at | format_date }}</p>
    {% else %}
    <p>No phone is signed in.</p>
    {% endfor %}
    {% if phones %}{{ render_action("sign_out", "Sign out everywhere") }}{% endif %}
  </section>
  <section class="card section">
    <h2>Forgotten password</h2>
    <p>The worker enters a reset code in the app and chooses a new password. A code works once, for 24 hours.</p>
    {% if reset_code %}
    <div class="notice notice-success" role="status">
      <span class="secret-code">{{ reset_code }}</span> is shown only now.
    </div>
    {% elif worker.is_active %}
    {{ render_action("issue_code", "Issue a reset code") }}
    {% endif %}
  </section>
  <section class="card section">
    <h2>Access</h2>
    <p>Deactivating signs the worker out and blocks sign-in. Their data is kept, and you can reactivate them.</p>
    {% if worker.is_active %}
    {{ render_action("deactivate_account", "Deactivate", "btn btn-danger") }}
    {% else %}
    {{ render_action("reactivate_account", "Reactivate", "btn btn-primary") }}
    {% endif %}
  </section>
</div>
{% endblock %}
