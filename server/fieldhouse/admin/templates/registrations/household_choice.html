{% extends "form.html" %}
{% import "registrations/macros.html" as parts with context %}

{% block subtitle %}{{ parts.schedule(page.record) }}{% endblock %}

{% block content %}
<form class="form" novalidate>
  <div class="fields">{{ fields.render(form.household) }}</div>
  <div class="buttons">
    <button class="button primary">Continue</button>
    {{ ui.button_link("Go back", page.return_url) }}
  </div>
</form>
{% endblock %}
