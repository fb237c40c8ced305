{% extends "list.html" %}
{% block actions %}
<a class="btn btn-primary" href="{{ url_for('admin:view-activation-code-issue_codes') }}">Issue activation codes</a>
{% endblock %}
{% block row_actions %}<a href="{{ url_for('admin:view-user-show_account', worker_id=row.id) }}">Manage</a>{% endblock %}
