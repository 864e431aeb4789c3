{% extends "form.html" %}

{% block content %}
{% if page.open_invoices %}
  {{ super() }}
{% else %}
  {% if form.errors %}{{ ui.notice("Nothing was saved, because these invoices were settled while you had the page open.", "danger") }}{% endif %}
  {{ ui.empty_state("This household has no open invoices at your branches.", "Nothing to pay") }}
{% endif %}
{% endblock %}

{% block summary %}
<div class="field">
  {% call(invoice) ui.table(["Invoice", "Due", "Balance"], page.open_invoices, numeric=["Balance"]) %}
    <td>
      <label class="option">
        <input type="checkbox" name="invoice_ids" value="{{ invoice.id }}" aria-describedby="invoice_ids-messages" {% if invoice.id in (form.invoice_ids.data or ()) %}checked{% endif %}>
        <span>{{ invoice.description }}<small>{{ invoice.number }}</small></span>
      </label>
    </td>
    <td class="nowrap">{{ invoice.due_date | date }}</td>
    <td class="numeric">{{ invoice.balance_cents | money }}</td>
  {% endcall %}
  {{ fields.messages(form.invoice_ids) }}
</div>
{# After an error the table shows the current amounts, so the revision must be current too. #}
{{ form.revision(value=get_revision(page.open_invoices)) }}
{% endblock %}

{% block form_fields %}{% for field in (form.amount, form.method, form.note) %}{{ fields.render(field) }}{% endfor %}{% endblock %}
