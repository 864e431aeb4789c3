{% import "ui.html" as ui %}

{% macro status_tag(member_import) %}
  {% if member_import.status == "ready" %}
    {{ ui.tag("Ready to import", "warning") }}
  {% elif member_import.status == "needs_mapping" %}
    {{ ui.tag("Needs matching", "warning") }}
  {% elif member_import.status == "failed" %}
    {{ ui.tag("Not imported", "danger") }}
  {% elif member_import.status in ("imported", "invited") %}
    {{ ui.tag(member_import.status | label, "success") }}
  {% else %}
    {{ ui.tag(member_import.status | label) }}
  {% endif %}
{% endmacro %}
