{% extends "form.html" %}
{% set invoice = page.record %}

{% block subtitle %}{{ invoice.description }} · {{ invoice.household or "Guest" }}{% endblock %}

{% block summary %}
{{ ui.detail_list([
  ("Total", invoice.total_cents | money),
  ("Net paid", invoice.paid_cents | money),
  ("Balance due", invoice.balance_cents | money),
]) }}
{# After an error the summary shows the current amounts, so the revision must be current too. #}
{{ form.revision(value=get_revision([invoice])) }}
{% endblock %}

{% block form_fields %}{% for field in form if not field.flags.hidden %}{{ fields.render(field) }}{% endfor %}{% endblock %}
