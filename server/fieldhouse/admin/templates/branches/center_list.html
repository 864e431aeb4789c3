{% extends "list.html" %}

{% block subtitle %}Printed on every receipt and childcare statement.{% endblock %}
{% block actions %}{% if not records %}{{ super() }}{% endif %}{% endblock %}
{% block empty_text %}Until you add them, documents show the branch's name and address, and no tax ID.{% endblock %}

{% block table %}
{% call(center) ui.table(["Legal name", "Address", "Tax ID"], records) %}
  <td>{{ ui.record_link("legal-details", center) }}</td>
  <td>{{ center.address }}</td>
  <td>{{ center.tax_id }}</td>
{% endcall %}
{% endblock %}
