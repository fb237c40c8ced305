{% for message in get_flashed_messages(request) %}
<div class="notice notice-{{ message.category }}" role="{{ 'alert' if message.category == 'danger' else 'status' }}">
  {{ message.message }}
</div>
{% endfor %}
