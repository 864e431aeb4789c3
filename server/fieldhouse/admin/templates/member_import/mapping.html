{% extends "form.html" %}

{% block head %}<link rel="stylesheet" href="/static/admin/member-import.css">{% endblock %}
{% block subtitle %}Only names and birth dates are required. You'll see a preview next.{% endblock %}

{% block summary %}
{% if is_value_step %}{{ ui.notice("The columns are saved. Now choose what each of these values means.") }}{% endif %}
{% endblock %}

{% block form_fields %}
{% set columns = ("The file's columns", page.file_columns) %}
{% set values = ("Values that Fieldhouse doesn't know", page.unknown_values) %}
{% set defaults = ("Defaults for new households", default_field_names) %}
{% for title, names in ([values, columns, defaults] if is_value_step else [columns, values, defaults]) if names %}
  {% call ui.section(title) %}
    <div class="import-mapping">{% for name in names %}{{ fields.render(form[name]) }}{% endfor %}</div>
  {% endcall %}
{% endfor %}
{% endblock %}
