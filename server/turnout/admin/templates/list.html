{% extends "sqladmin/layout.html" %}
{% set search_term = request.query_params.get("search", "") %}
{% block heading %}{{ model_view.name_plural }}{% endblock %}
{% block description %}{{ model_view.description }}{% endblock %}
{% block actions %}
{% if model_view.import_kind %}
<a class="btn {{ 'btn-primary' if not model_view.can_create }}"
  href="{{ url_for('admin:view-upload', kind=model_view.import_kind) }}">Import a file</a>
{% endif %}
{% if model_view.can_create %}
<a class="btn btn-primary" href="{{ url_for('admin:create', identity=model_view.identity) }}">
  Add {{ model_view.name | lower }}
</a>
{% endif %}
{% endblock %}

{% block content %}
<div class="card">
  {% if model_view.column_searchable_list and (pagination.rows or search_term) %}
  <form class="list-toolbar" role="search">
    <input class="form-control" type="search" name="search" value="{{ search_term }}" aria-label="Search"
      placeholder="Search">
    <button class="btn">Search</button>
    {% block toolbar %}{% endblock %}
  </form>
  {% endif %}

  {% if pagination.rows %}
  <div class="table-responsive" tabindex="0" role="region" aria-label="{{ model_view.name_plural }}">
    <table class="table table-vcenter card-table">
      <thead>
        <tr>
          {% for label in model_view.column_labels.values() %}<th>{{ label }}</th>{% endfor %}
          <th><span class="visually-hidden">Actions</span></th>
        </tr>
      </thead>
      <tbody>
        {% for row in pagination.rows %}
        <tr>
          {% for name in model_view.column_labels %}
          <td class="list-cell">{{ model_view.get_list_value(row, name, request)[1] }}</td>
          {% endfor %}
          <td class="row-actions">
            {% block row_actions scoped %}
            {% if model_view.can_view_details %}
            <a href="{{ url_for('admin:details', identity=model_view.identity, pk=row.id) }}">Open</a>
            {% endif %}
            {% if model_view.can_edit %}
            <a href="{{ url_for('admin:edit', identity=model_view.identity, pk=row.id) }}">Edit</a>
            {% endif %}
            {% if model_view.check_can_delete(request, row) %}
            <button class="link-danger" type="button" data-bs-toggle="modal" data-bs-target="#modal-delete"
              data-name="{{ model_view.name | lower }}" data-pk="{{ model_view.describe_row(row) }}"
              data-url="{{ url_for('admin:delete', identity=model_view.identity).include_query_params(pks=row.id) }}">
              Delete
            </button>
            {% endif %}
            {% endblock %}
          </td>
        </tr>
        {% endfor %}
      </tbody>
    </table>
  </div>
  <div class="list-toolbar">
    {% set skipped_count = (pagination.page - 1) * pagination.page_size %}
    <span class="text-secondary me-auto">
      {{ skipped_count + 1 }}–{{ skipped_count + pagination.rows | length }} of {{ pagination.count }}
    </span>
    {% if pagination.has_previous %}<a class="btn" href="{{ pagination.previous_page.url }}">Previous</a>{% endif %}
    {% if pagination.has_next %}<a class="btn" href="{{ pagination.next_page.url }}">Next</a>{% endif %}
  </div>
  {% else %}
  <div class="empty">
    <i class="{{ model_view.icon }} empty-symbol" aria-hidden="true"></i>
    {% if search_term %}
    <p class="empty-title">Nothing matches “{{ search_term }}”</p>
    <a href="{{ url_for('admin:list', identity=model_view.identity) }}">Show all</a>
    {% else %}
    <p class="empty-title">No {{ model_view.name_plural | lower }} yet</p>
    <div class="btn-list">{{ self.actions() }}</div>
    {% endif %}
  </div>
  {% endif %}
</div>
{% if model_view.can_delete %}{% include "sqladmin/modals/delete.html" %}{% endif %}
{% endblock %}
