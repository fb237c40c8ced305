{% set MAX_LISTED_CHANGES = 100 %}

{% macro describe_day(day) %}
<strong>Week {{ day.week_index + 1 }}, {{ day.weekday | get_weekday_name }}</strong>
{% if day.is_rest_day %}Rest{% else %}
{{ [
  day.code,
  day.start_time and day.start_time ~ "–" ~ day.end_time,
  [day.start_place, day.end_place] | select | join(" → "),
  day.description,
  day.rest_type != "none" and "rest: " ~ day.rest_type,
] | select | join(" · ") }}
{% endif %}
{% endmacro %}

{% macro describe_train(train) %}
<strong>Train {{ train.number }}</strong>
{% for trip in train.trips %}
<div>
  {{ trip.stops[0].station }} {{ trip.stops[0].departure | format_stop_time }} →
  {{ trip.stops[-1].station }} {{ trip.stops[-1].arrival | format_stop_time }} · {{ trip.stops | length }} stops
  {% if trip.end_date %}· until {{ trip.end_date | format_date }}{% endif %}
</div>
{% endfor %}
{% endmacro %}

{% macro describe_item(kind, item) %}
{% if item is none %}<span class="text-secondary">None</span>
{% elif kind == "roster" %}{{ describe_day(item) }}
{% elif kind == "timetable" %}{{ describe_train(item) }}
{% else %}{{ item.model_dump(mode="json").values() | select | join(" · ") }}
{% endif %}
{% endmacro %}

{% macro render_change(kind, label, published, imported) %}
<tr>
  <td><span class="change change-{{ label | lower }}">{{ label }}</span></td>
  <td>{{ describe_item(kind, published) }}</td>
  <td>{{ describe_item(kind, imported) }}</td>
</tr>
{% endmacro %}

{% macro render_changes(kind, changes) %}
{% set counts = [changes.added | length, changes.changed | length, changes.removed | length] %}
<div class="card-grid card-grid-narrow">
  {% for label, count in zip(["Added", "Changed", "Removed", "Unchanged"], counts + [changes.unchanged_count]) %}
  <div class="card section"><span class="figure">{{ "{:,}".format(count) }}</span> {{ label }}</div>
  {% endfor %}
</div>
{% if counts | sum %}
<div class="card table-responsive" tabindex="0" role="region" aria-label="Changes">
  <table class="table card-table">
    <thead><tr><th>Change</th><th>Published now</th><th>After publishing</th></tr></thead>
    <tbody>
      {% for item in changes.removed[:MAX_LISTED_CHANGES] %}{{ render_change(kind, "Removed", item, none) }}{% endfor %}
      {% for old, new in changes.changed[:MAX_LISTED_CHANGES] %}{{ render_change(kind, "Changed", old, new) }}{% endfor %}
      {% for item in changes.added[:MAX_LISTED_CHANGES] %}{{ render_change(kind, "Added", none, item) }}{% endfor %}
    </tbody>
  </table>
</div>
{% endif %}
{% if counts | max > MAX_LISTED_CHANGES %}
<p class="text-secondary">The first {{ MAX_LISTED_CHANGES }} changes of each kind are listed.</p>
{% endif %}
{% endmacro %}
