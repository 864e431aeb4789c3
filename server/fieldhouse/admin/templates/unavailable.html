{% extends "layout.html" %}

{% block title %}{{ page.label }}{% endblock %}
{% block back_link %}{{ ui.back_link(page.return_label, page.return_url) }}{% endblock %}

{% block content %}
<div class="form">
  {{ ui.notice("That isn't available for this record or for your account. Nothing was saved.", "warning") }}
  <p class="prose">Someone may have changed it since you opened the page.</p>
  <div class="buttons">{{ ui.button_link("See how it stands now", page.return_url, "primary") }}</div>
</div>
{% endblock %}
