{% extends "list.html" %}

{% block subtitle %}The gyms, pools, courts and rooms that sessions use and members rent.{% endblock %}
{% block search_hint %}Name{% endblock %}
{% block empty_text %}Add your gyms, pools, courts and rooms, so that none is booked twice.{% endblock %}

{% block table %}
{% call(row) ui.table(["Space", "Branch", "Type", "Rentals", "Per hour"], rows, numeric=["Per hour"]) %}
  {% set space, terms = row %}
  <td>{{ ui.record_link("spaces", space) }}</td>
  <td>{{ space.branch }}</td>
  <td>{{ space.type | label }}</td>
  <td>{{ ui.tag("For rent", "success") if terms and terms.is_listed else ui.tag("Not for rent") }}</td>
  <td class="numeric">{{ terms.hourly_cents | money if terms else "—" }}</td>
{% endcall %}
{% endblock %}
