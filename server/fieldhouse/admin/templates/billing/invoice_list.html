{% extends "list.html" %}
{% import "billing/macros.html" as billing %}

{% block subtitle %}To create an invoice, add a charge on the household's page.{% endblock %}
{% block search_hint %}Member or invoice{% endblock %}
{% block empty_text %}Nobody owes anything right now.{% endblock %}

{% block table %}
{% call(invoice) ui.table(["Invoice", "Household", "Due", "Status", "Total", "Balance"], records, numeric=["Total", "Balance"]) %}
  <td>{{ billing.invoice_link(invoice) }}</td>
  <td>{{ ui.household_link(context, invoice.household) }}<small>{{ invoice.household.number if invoice.household }}</small></td>
  <td class="nowrap">{{ invoice.due_date | date }}</td>
  <td>{{ billing.invoice_tag(invoice) }}</td>
  <td class="numeric">{{ invoice.total_cents | money }}</td>
  <td class="numeric">{{ invoice.balance_cents | money }}</td>
{% endcall %}
{% endblock %}
