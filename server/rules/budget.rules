function isAmount(value) {
  return isIntBetween(value, 1, 999999999999);
}

function isCurrency(value) {
  return value.matches('[A-Z]{3}');
}

function isMonth(value) {
  return value.matches('[0-9]{4}-(0[1-9]|1[0-2])');
}

match /users/{userId}/budgets/{budgetId} {
  function isBudget(data) {
    return hasRecordFields(data, ['month', 'limit', 'currency'])
      && budgetId == data.month
      && isMonth(data.month)
      && isAmount(data.limit)
      && isCurrency(data.currency);
  }

  allow read: if isOwner(userId);
  allow create, update: if isSyncedWrite(userId)
    && (isTombstone(request.resource.data) || isBudget(request.resource.data));
}

match /users/{userId}/expenses/{expenseId} {
  function isExpenseSource(source) {
    return hasExactKeys(source, ['groupId', 'groupName', 'billId'])
      && isId(source.groupId)
      && isText(source.groupName, 60)
      && isId(source.billId);
  }

  function isExpense(data) {
    return hasRecordFields(data, ['month', 'date', 'amount', 'currency', 'category', 'note', 'source'])
      && isMonth(data.month)
      && isDate(data.date)
      && isAmount(data.amount)
      && isCurrency(data.currency)
      && data.category in ['food', 'groceries', 'travel', 'books', 'home', 'fun', 'shopping', 'other']
      && isOptionalText(data.note, 120)
      && (data.source == null || isExpenseSource(data.source));
  }

  allow read: if isOwner(userId);
  allow create, update: if isSyncedWrite(userId)
    && (isTombstone(request.resource.data) || isExpense(request.resource.data));
}
