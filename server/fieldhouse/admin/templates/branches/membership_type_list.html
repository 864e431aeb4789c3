{% extends "list.html" %}

{% block subtitle %}Shared by every branch.{% endblock %}
{% block empty_text %}Add the memberships that you offer, such as Family, Adult and Senior.{% endblock %}

{% block table %}
{% call(membership_type) ui.table(["Name", "Household size", "Members can book"], records) %}
  <td>{{ ui.record_link("membership-types", membership_type) }}</td>
  <td>Up to {{ membership_type.max_household_size }}</td>
  <td>{{ membership_type.features | map("label") | join(", ") or "Nothing" }}</td>
{% endcall %}
{% endblock %}
