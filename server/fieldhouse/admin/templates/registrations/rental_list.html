{% extends "list.html" %}
{% import "registrations/macros.html" as parts with context %}

{% block subtitle %}A request that is still unanswered at its start time is declined.{% endblock %}
{% block search_hint %}Member or space{% endblock %}
{% block empty_text %}No request is waiting for an answer.{% endblock %}

{% block table %}
{% call(registration) ui.table(["Space", "Household", "Status", "Total", "Balance"], records, numeric=["Total", "Balance"]) %}
  {% set offering, invoice = registration.offering, registration.invoice %}
  <td>{{ ui.record_link("rentals", registration) }}<small>{{ offering.branch }} · {{ parts.schedule(offering) }}</small></td>
  <td>{{ ui.household_link(context, registration.household) }}<small>{{ registration.household.number }}</small></td>
  <td>{{ parts.status_tag(registration) }}</td>
  <td class="numeric">{{ offering.price_cents | money }}</td>
  <td class="numeric">{{ invoice.balance_cents | money if invoice and invoice.status == "open" else "—" }}</td>
{% endcall %}
{% endblock %}
