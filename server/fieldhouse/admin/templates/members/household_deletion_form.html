{% extends "form.html" %}

{% block summary %}
{% if not refusal %}
  <p class="prose">{{ page.record }} will be deleted with its people, their logins and their health records. This is for a household without history, such as a duplicate, and can't be undone.</p>
{% elif not form.form_errors %}
  {{ ui.notice(refusal, "warning") }}
{% endif %}
{% endblock %}

{% block submit_buttons %}{% if not refusal %}{{ super() }}{% endif %}{% endblock %}
