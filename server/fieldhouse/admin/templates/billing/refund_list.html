{% extends "list.html" %}
{% import "billing/macros.html" as billing %}

{% block subtitle %}Card refunds are sent automatically. The rest are paid out at the desk.{% endblock %}
{% block search_hint %}Member or invoice{% endblock %}
{% block empty_text %}No refund is waiting to be paid out.{% endblock %}

{% block table %}
{% call(refund) ui.table(["Refund", "Household", "For", "Status", "Amount"], records, numeric=["Amount"]) %}
  {% set invoice = refund.invoice %}
  <td>
    {{ ui.record_link("refunds", refund, billing.refund_destination(refund)) }}
    <small>{{ refund.created_at | local_datetime(invoice.branch.timezone) }}</small>
  </td>
  <td>{{ ui.household_link(context, invoice.household) }}<small>{{ invoice.household.number if invoice.household }}</small></td>
  <td>{{ billing.invoice_link(invoice) }}</td>
  <td class="nowrap">{{ billing.refund_status(context, refund) }}</td>
  <td class="numeric">{{ refund.amount_cents | money }}</td>
{% endcall %}
{% endblock %}
