{% extends "preview_form.html" %}

{% block subtitle %}For someone who phones or walks in. It's approved at once, and no card is charged.{% endblock %}

{% block content %}
{% if terms %}{{ super() }}{% else %}{{ ui.empty_state("Give a space rental terms and hours under Catalog first.", "No space is for rent") }}{% endif %}
{% endblock %}

{% block summary %}
<nav class="chips" aria-label="Space">
  {% for item in all_terms %}
  <a href="?space={{ item.space_id }}" {% if item == terms %}aria-current="true"{% endif %}>{{ item.space }}{% if context.branches | length > 1 %} · {{ item.space.branch }}{% endif %}</a>
  {% endfor %}
</nav>
{% endblock %}

{% block preview %}
{% call ui.section(terms.space ~ " is free") %}
  {{ ui.detail_list([
    ("Hours", plan.hour_count ~ " × " ~ plan.hourly_cents | money),
    ("Extras", plan.extras | join(", ")),
    ("Total", plan.total_cents | money),
    ("Due now", plan.due_on_approval_cents[form.payment_option.data] | money),
    ("Cancel by", plan.cancel_deadline | local_datetime(terms.space.branch.timezone)),
  ]) }}
{% endcall %}
{% endblock %}
