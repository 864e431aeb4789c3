{% extends "list.html" %}

{% block subtitle %}Shared by every branch.{% endblock %}
{% block empty_text %}Add the memberships that you offer, such as Family, Adult and Senior.{% endblock %}

{% block table %}
{% call(membership_type) ui.table(["Name", "Price", "Household size", "Members can book"], records) %}
  <td>{{ ui.record_link("membership-types", membership_type) }}</td>
  {% set price = prices.find_price(membership_type.id, today) %}
  <td>{{ price.amount_cents | money ~ " " ~ price.interval if price else "No price" }}</td>
  <td>Up to {{ membership_type.max_household_size }}</td>
  <td>{{ membership_type.features | map("label") | join(", ") or "Nothing" }}</td>
{% endcall %}
{% endblock %}
