{% extends "preview_form.html" %}

{% block subtitle %}For someone who phones or walks in. It's approved at once, and no card is charged.{% endblock %}

{% block content %}
{% if terms %}{{ super() }}{% else %}{{ ui.empty_state("Give a space rental terms and hours under Catalog first.", "No space is for rent") }}{% endif %}
{% endblock %}

{% block summary %}
{% if rental_branches | length > 1 %}
<nav class="chips" aria-label="Branch">
  {% for branch in rental_branches %}
  <a href="?branch={{ branch.id }}" {% if branch == terms.space.branch %}aria-current="true"{% endif %}>{{ branch }}</a>
  {% endfor %}
</nav>
{% endif %}
<nav class="chips" aria-label="Space">
  {% for space in spaces %}
  <a href="?space={{ space.id }}" {% if space == terms.space %}aria-current="true"{% endif %}>{{ space }}</a>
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
