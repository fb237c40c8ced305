{% extends "list.html" %}
{% block actions %}
<a class="btn btn-primary" href="{{ url_for('admin:view-activation-code-issue_codes') }}">Issue codes</a>
{% endblock %}
{% block toolbar %}<button class="btn ms-auto" form="revoke">Revoke selected</button>{% endblock %}
{% block row_actions %}
{% if not row.used_at and not row.revoked_at %}
<input class="form-check-input" type="checkbox" form="revoke" name="code_id" value="{{ row.id }}"
  aria-label="Select the code ending in {{ row.code_suffix }}">
{% endif %}
{% endblock %}
{% block content %}
{{ super() }}
<form id="revoke" method="post" action="{{ url_for('admin:view-activation-code-revoke_codes') }}"
  onsubmit="return confirm('Revoke the selected codes? Nobody can activate with them afterwards.')"></form>
{% endblock %}
