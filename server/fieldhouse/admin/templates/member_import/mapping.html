{% extends "form.html" %}

{% block head %}<link rel="stylesheet" href="/static/admin/member-import.css">{% endblock %}
{% block subtitle %}Only names and birth dates are required. You'll see a preview next.{% endblock %}

{% block form_fields %}
{% for title, names in [
  ("The file's columns", page.file_columns),
  ("Values that Fieldhouse doesn't know", page.unknown_values),
  ("Defaults for new households", default_field_names),
] if names %}
  {% call ui.section(title) %}
    <div class="import-mapping">{% for name in names %}{{ fields.render(form[name]) }}{% endfor %}</div>
  {% endcall %}
{% endfor %}
{% endblock %}
