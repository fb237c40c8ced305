{% extends "sqladmin/layout.html" %}
{% block heading %}New codes for {{ batch.depot_name }}{% endblock %}
{% block description %}
{{ "Valid until " ~ batch.expires_at | format_timestamp if batch.expires_at else "No expiry date" }}.
{% endblock %}
{% block actions %}
<a class="btn btn-primary" download="activation-codes.csv" href="data:text/csv;charset=utf-8,{{ csv | urlencode }}">
  Download CSV
</a>
<a class="btn" href="{{ url_for('admin:list', identity=model_view.identity) }}">Done</a>
{% endblock %}
{% block content %}
<div class="notice notice-warning">These codes are shown only now. Download or copy them before you leave this page.</div>
<div class="card">
  <table class="table table-vcenter card-table">
    <thead><tr><th>Code</th><th>Delivery</th></tr></thead>
    <tbody>
      {% for code, recipient in batch.recipients_by_code.items() %}
      <tr>
        <td class="secret-code">{{ code }}</td>
        <td>{{ "By e-mail to " ~ recipient if recipient else "For you to hand out" }}</td>
      </tr>
      {% endfor %}
    </tbody>
  </table>
</div>
{% endblock %}
