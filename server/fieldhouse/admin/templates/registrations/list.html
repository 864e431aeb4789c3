{% extends "list.html" %}
{% import "registrations/macros.html" as parts with context %}

{% block subtitle %}Everyone who has signed up at your branches, newest first.{% endblock %}
{% block actions %}{{ ui.button_link("Register a member", build_view_url("rosters"), "primary") }}{% endblock %}
{% block search_hint %}Member or title{% endblock %}
{% block empty_text %}Nobody is signed up for anything that is still to come.{% endblock %}

{% block table %}
{% call(registration) ui.table(["Registration", "For", "Household", "Status", "Balance"], records, numeric=["Balance"]) %}
  {% set offering, invoice = registration.offering, registration.invoice %}
  <td>{{ ui.record_link("registrations", registration) }}<small>{{ offering.kind | label }} · {{ parts.schedule(offering) }}</small></td>
  <td>{{ registration.sorted_participants | map(attribute="person.first_name") | join(", ") }}</td>
  <td>{{ ui.household_link(context, registration.household) }}<small>{{ registration.household.number }}</small></td>
  <td>{{ parts.status_tag(registration) }}</td>
  <td class="numeric">{{ invoice.balance_cents | money if invoice and invoice.status == "open" else "—" }}</td>
{% endcall %}
{% endblock %}
