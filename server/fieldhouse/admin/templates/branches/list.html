{% extends "list.html" %}

{% block subtitle %}Your locations, with their hours and what members can book.{% endblock %}
{% block empty_text %}Add your first branch. Households, classes and spaces all belong to one.{% endblock %}

{% block table %}
{% call(branch) ui.table(["Name", "Address", "Phone", "Time zone"], records) %}
  <td>{{ ui.record_link("branches", branch) }}</td>
  <td>{{ branch.address }}</td>
  <td class="nowrap">{{ branch.phone }}</td>
  <td>{{ branch.timezone | replace("_", " ") }}</td>
{% endcall %}
{% endblock %}
