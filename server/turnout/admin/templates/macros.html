{% macro render_field(field) %}
<div>
  {{ field.label(class_="form-label") }}
  {{ field(
    class_=("form-select" if field.type == "SelectField" else "form-control") ~ (" is-invalid" if field.errors else ""),
    aria_describedby=field.id ~ "-help",
    aria_invalid="true" if field.errors else "false",
    **kwargs
  ) }}
  <div id="{{ field.id }}-help">
    {% for error in field.errors %}<div class="field-error">{{ error }}</div>{% endfor %}
    {% if field.description %}<div class="form-hint">{{ field.description }}</div>{% endif %}
  </div>
</div>
{% endmacro %}

{% macro render_form(form, submit_label, cancel_url, action="") %}
<form class="card form-card" method="post" enctype="multipart/form-data" data-once
  {% if action %}action="{{ action }}"{% endif %}>
  {% for field in form %}{{ render_field(field) }}{% endfor %}
  <div class="btn-list">
    {# SQLAdmin returns to the list when `save` is "Save". #}
    <button class="btn btn-primary" name="save" value="Save">{{ submit_label }}</button>
    <a class="btn" href="{{ cancel_url }}">Cancel</a>
  </div>
</form>
{% endmacro %}

{% macro render_rotation(day) %}
{% if day.is_rest_day %}
<div class="rotation rotation-rest">Rest</div>
{% elif day.start_time is none %}
<div class="rotation rotation-spare">{{ day.code }}</div>
{% else %}
<div class="rotation rotation-{{ day.start_time | get_band_name }}" title="{{ day.description }}">
  <strong>{{ day.code }}</strong> {{ day.start_time }}–{{ day.end_time }}
</div>
{% endif %}
{% endmacro %}

{% macro render_roster(roster) %}
{% set weekdays = [7, 1, 2, 3, 4, 5, 6] if roster.week_starts_on == "sunday" else range(1, 8) %}
<div class="table-responsive" tabindex="0" role="region" aria-label="Weeks of the roster">
  <table class="table roster">
    <thead>
      <tr><th>Week</th>{% for weekday in weekdays %}<th>{{ weekday | get_weekday_name }}</th>{% endfor %}</tr>
    </thead>
    <tbody>
      {% for week_index, days in (roster.templates | group_by_week).items() %}
      <tr>
        <th scope="row">{{ week_index + 1 }}</th>
        {% for weekday in weekdays %}<td>{{ render_rotation(days[weekday]) }}</td>{% endfor %}
      </tr>
      {% endfor %}
    </tbody>
  </table>
</div>
{% endmacro %}
