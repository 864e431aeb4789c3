{% extends "list.html" %}

{% block subtitle %}Staff never see this. Admins without access see it within one Discount line.{% endblock %}
{% block search_hint %}Household or member{% endblock %}
{% block empty_text %}Grant a household a percentage off its programs, events and dues.{% endblock %}

{% block table %}
{% call(grant) ui.table(["Household", "Last day", "Status", "Aid"], records, numeric=["Aid"]) %}
  <td>{{ ui.record_link("financial-aid", grant, grant.household.name) }}<small>{{ grant.household.number }} · {{ grant.household.branch }}</small></td>
  <td class="nowrap">{{ grant.ends_on | date }}</td>
  <td>{{ ui.status_tag("expired" if grant.has_ended else "active") }}</td>
  <td class="numeric">{{ grant.percent }}%</td>
{% endcall %}
{% endblock %}
