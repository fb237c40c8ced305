{% if form.depot_id is defined and not form.depot_id.choices %}
<div class="notice notice-warning">
  There is no depot yet. <a href="{{ url_for('admin:create', identity='depot') }}">Add a depot</a> first.
</div>
{% endif %}
