{% extends "list.html" %}
{% import "billing/macros.html" as billing %}

{% block subtitle %}To record a desk payment, open the household or the invoice.{% endblock %}
{% block actions %}
  {% if context.has_permission(Permission.READ_FINANCES) %}{{ ui.button_link("Export payments", build_view_url("payments", "exports/ledger")) }}{% endif %}
{% endblock %}
{% block search_hint %}Member or invoice{% endblock %}
{% block empty_text %}Card payments from the app and payments at the desk appear here.{% endblock %}

{% block table %}
{% call(payment) ui.table(["Payment", "Household", "For", "Status", "Amount"], records, numeric=["Amount"]) %}
  <td>
    {{ ui.record_link("payments", payment, payment | payment_method) }}
    <small>{{ payment.created_at | local_datetime(payment.allocations[0].invoice.branch.timezone) }}</small>
  </td>
  <td>{{ ui.household_link(context, payment.household) }}<small>{{ payment.household.number if payment.household }}</small></td>
  <td>{% for allocation in payment.allocations %}{{ billing.invoice_link(allocation.invoice) }}{% endfor %}</td>
  <td>{{ billing.payment_tag(payment) }}</td>
  <td class="numeric">{{ payment.allocations | sum("amount_cents") | money }}</td>
{% endcall %}
{% endblock %}
