import type { Localized } from '@triada/domain/i18n/locale';

// prettier-ignore
const en = {
  sheets: {
    body: 'Body', meals: 'Meals', workouts: 'Workouts', sets: 'Sets', journal: 'Journal', money: 'Money',
    sales: 'Sales', payments: 'Payments',
  },
  columns: {
    date: 'Date', time: 'Time', weight: 'Weight', waist: 'Waist', hips: 'Hips', chest: 'Chest', arm: 'Arm',
    photo: 'Photo', food: 'Food', quantity: 'Quantity', unit: 'Unit', grams: 'Grams', kcal: 'kcal',
    protein: 'Protein (g)', carbs: 'Carbs (g)', fat: 'Fat (g)', activity: 'Activity', minutes: 'Minutes',
    distance: 'Distance', exercise: 'Exercise', setNumber: 'Set', reps: 'Reps', load: 'Load',
    programmeDay: 'Program day', text: 'Text', kind: 'Type', currency: 'Currency', amount: 'Amount', note: 'Note',
    customer: 'Customer', product: 'Product', total: 'Total', tax: 'Tax', cost: 'Cost', profit: 'Profit',
    paidAtSale: 'Paid at sale',
  },
  activities: {
    weights: 'Weights', running: 'Running', walking: 'Walking', cycling: 'Cycling', swimming: 'Swimming',
    dance: 'Dance', yoga: 'Yoga', hiit: 'HIIT', soccer: 'Soccer', hiking: 'Hiking',
  },
  moneyKinds: { expense: 'Expense', saving: 'Saving' },
};
export type WorkbookStrings = typeof en;

// prettier-ignore
const es: WorkbookStrings = {
  sheets: {
    body: 'Cuerpo', meals: 'Comidas', workouts: 'Entrenamientos', sets: 'Series', journal: 'Diario',
    money: 'Dinero', sales: 'Ventas', payments: 'Abonos',
  },
  columns: {
    date: 'Fecha', time: 'Hora', weight: 'Peso', waist: 'Cintura', hips: 'Cadera', chest: 'Pecho', arm: 'Brazo',
    photo: 'Foto', food: 'Alimento', quantity: 'Cantidad', unit: 'Unidad', grams: 'Gramos', kcal: 'kcal',
    protein: 'Proteína (g)', carbs: 'Carbohidratos (g)', fat: 'Grasa (g)', activity: 'Actividad',
    minutes: 'Minutos', distance: 'Distancia', exercise: 'Ejercicio', setNumber: 'Serie', reps: 'Repeticiones',
    load: 'Carga', programmeDay: 'Día del programa', text: 'Texto', kind: 'Tipo', currency: 'Moneda',
    amount: 'Monto', note: 'Nota', customer: 'Cliente', product: 'Producto', total: 'Total', tax: 'Impuesto',
    cost: 'Costo', profit: 'Ganancia', paidAtSale: 'Pagado al vender',
  },
  activities: {
    weights: 'Pesas', running: 'Correr', walking: 'Caminata', cycling: 'Bici', swimming: 'Natación',
    dance: 'Baile', yoga: 'Yoga', hiit: 'HIIT', soccer: 'Futbol', hiking: 'Senderismo',
  },
  moneyKinds: { expense: 'Gasto', saving: 'Ahorro' },
};

export const WORKBOOK_STRINGS: Localized<WorkbookStrings> = { en, es };
